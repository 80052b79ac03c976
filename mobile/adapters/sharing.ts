import { setStringAsync } from 'expo-clipboard'
import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

export interface SharingAdapter {
  shareHtmlAsPdf: (html: string, fileName: string) => Promise<void>
  shareFile: (content: Uint8Array, fileName: string, mimeType: string) => Promise<void>
  shareText: (text: string) => Promise<unknown>
  copyText: (text: string) => Promise<unknown>
}

// A4 in points. iOS ignores the margins of the @page rule and takes them from here.
const PAGE = { width: 595, height: 842, margins: { top: 56, bottom: 56, left: 51, right: 51 } }

const getCacheFile = (fileName: string): File =>
  new File(Paths.cache, fileName.replace(/[/\\:*?"<>|%#]/g, '-'))

export const sharing: SharingAdapter = {
  shareHtmlAsPdf: async (html, fileName) => {
    const { uri } = await printToFileAsync({ html, ...PAGE })
    const file = getCacheFile(fileName)
    await new File(uri).move(file, { overwrite: true })
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
  },
  shareFile: async (content, fileName, mimeType) => {
    const file = getCacheFile(fileName)
    file.create({ overwrite: true })
    await file.write(content)
    await shareAsync(file.uri, { mimeType })
  },
  shareText: (text) => Share.share({ message: text }),
  copyText: (text) => setStringAsync(text),
}

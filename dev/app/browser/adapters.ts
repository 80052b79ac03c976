import { type Adapters, phoneAdapters } from '@/adapters'

import BrowserCameraPreview from './BrowserCameraPreview'
import BrowserDatePicker from './BrowserDatePicker'
import { browserFileStorage } from './fileStorage'
import { browserLayoutDirection } from './layoutDirection'

// A field's frame already shows its focus.
const PREVIEW_CSS = 'input, textarea { outline: none }'

const fetchBlob = async (uri: string) => (await fetch(uri)).blob()

const downloadFile = (content: BlobPart, fileName: string, type: string) => {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([content], { type }))
  link.download = fileName
  link.click()
}

const printHtml = (html: string) => {
  const printWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })))
  printWindow?.addEventListener('load', () => printWindow.print())
}

/** Stand-ins for what a browser lacks. */
export const createBrowserAdapters = (): Partial<Adapters> => {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PREVIEW_CSS }))
  return {
    appearance: { applyMode: () => undefined },
    biometrics: { isAvailable: async () => true, authenticate: async (message) => window.confirm(message) },
    CameraPreview: BrowserCameraPreview,
    DatePicker: BrowserDatePicker,
    device: { ...phoneAdapters.device, ...browserLayoutDirection },
    files: {
      ...phoneAdapters.files,
      getByteCount: async ({ uri }) => (await fetchBlob(uri)).size,
      createUploadPart: async ({ uri, name, mimeType }) =>
        new File([await fetchBlob(uri)], name, { type: mimeType }),
    },
    fileStorage: browserFileStorage,
    photos: { ...phoneAdapters.photos, requestCameraPermission: async () => true },
    secureStore: {
      getItem: async (key) => localStorage.getItem(`secure:${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
      removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
    },
    sharing: {
      ...phoneAdapters.sharing,
      shareHtmlAsPdf: async (html) => printHtml(html),
      shareFile: async (content, fileName, mimeType) => downloadFile(content.slice(), fileName, mimeType),
      shareText: phoneAdapters.sharing.copyText,
    },
  }
}

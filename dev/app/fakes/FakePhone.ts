import type { Adapters } from '@/adapters'
import type { DeviceLocale } from '@/adapters/device'
import type { LocalFile } from '@/adapters/files'

import { FakeBiometrics } from './FakeBiometrics'
import FakeDatePicker from './FakeDatePicker'
import { FakeNetwork } from './FakeNetwork'
import { createFakeCameraPreview, FakePhotos } from './FakePhotos'
import { FakeStorage } from './FakeStorage'
import { createFakeSubscriptions } from './fakeSubscriptions'
import { createMemoryFileStorage } from './memoryFileStorage'
import { createMemoryStore } from './memoryStore'
import { nodeEncryption } from './nodeEncryption'

const ignoreCall = () => undefined

/** The adapters for tests, with their state. Render the app again on the same instance to restart it. */
export class FakePhone {
  locale: DeviceLocale = {
    languageCode: 'en',
    regionCode: 'GB',
    currencyCode: 'GBP',
    decimalSeparator: '.',
    timeZone: 'UTC',
  }
  isRightToLeft = false
  initialUrl: string | null = null
  /** What the document picker returns. */
  pickedDocument: LocalFile | null = null
  pushToken: string | null = null
  readonly biometrics = new FakeBiometrics()
  readonly sharedFiles: { fileName: string; content: string }[] = []
  readonly sharedTexts: string[] = []
  readonly copiedTexts: string[] = []
  readonly openedUrls: string[] = []
  readonly network = new FakeNetwork()
  readonly photos = new FakePhotos()
  readonly storage = new FakeStorage()
  readonly storedFiles = new Map<string, string>()
  readonly adapters: Adapters

  private readonly fileContents = new Map<string, BlobPart>()
  private readonly urlListeners = new Set<(url: string) => void>()

  constructor(serverUrl: string) {
    this.adapters = {
      serverUrl,
      appearance: { applyMode: ignoreCall },
      biometrics: this.biometrics,
      push: { register: async () => this.pushToken },
      subscriptions: createFakeSubscriptions(),
      CameraPreview: createFakeCameraPreview(this.photos),
      DatePicker: FakeDatePicker,
      device: {
        getName: () => 'Test phone',
        getLocale: () => this.locale,
        isRightToLeft: () => this.isRightToLeft,
        setRightToLeft: async (isRightToLeft) => void (this.isRightToLeft = isRightToLeft),
        createUuid: () => crypto.randomUUID(),
        playSuccessHaptic: ignoreCall,
        keepSplashScreen: ignoreCall,
        hideSplashScreen: ignoreCall,
      },
      encryption: nodeEncryption,
      fileStorage: createMemoryFileStorage(this.fileContents, this.storedFiles),
      files: {
        pickDocument: async () => this.pickedDocument,
        getByteCount: async ({ uri }) => new Blob([this.fileContents.get(uri) ?? '']).size,
        createUploadPart: async ({ uri, name, mimeType }) =>
          new File([this.fileContents.get(uri) ?? ''], name, { type: mimeType }),
      },
      links: {
        getPrefixes: () => ['lintel://'],
        getInitialUrl: async () => this.initialUrl,
        addUrlListener: (listener) => {
          this.urlListeners.add(listener)
          return () => this.urlListeners.delete(listener)
        },
        openUrl: async (url) => this.openedUrls.push(url),
        openSettings: async () => void this.openedUrls.push('app-settings:'),
      },
      network: this.network,
      photos: this.photos,
      secureStore: createMemoryStore(),
      storage: this.storage,
      sharing: {
        shareHtmlAsPdf: async (content, fileName) => void this.sharedFiles.push({ fileName, content }),
        shareFile: async (bytes, fileName) =>
          void this.sharedFiles.push({ fileName, content: new TextDecoder().decode(bytes) }),
        shareText: async (text) => this.sharedTexts.push(text),
        copyText: async (text) => this.copiedTexts.push(text),
      },
    }
  }

  addFile(name: string, mimeType: string, content: BlobPart): LocalFile {
    const uri = `file:///${crypto.randomUUID()}/${name}`
    this.fileContents.set(uri, content)
    return { uri, name, mimeType }
  }

  purgeCacheDirectory(): void {
    this.fileContents.clear()
  }

  receiveUrl(url: string): void {
    this.urlListeners.forEach((listener) => listener(url))
  }
}

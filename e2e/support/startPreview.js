const { execFile } = require('node:child_process')
const { once } = require('node:events')
const fs = require('node:fs')
const http = require('node:http')
const path = require('node:path')
const { promisify } = require('node:util')

const { startServer } = require('./server')

const DEV_APP_DIRECTORY = path.resolve(__dirname, '../../dev/app')
const BUILD_DIRECTORY = path.join(
  DEV_APP_DIRECTORY,
  `.expo/preview-${process.env.SCREENSHOT_LOCALE ?? 'en-GB'}`,
)

const buildPreview = () =>
  promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform=web', '--no-minify', `--output-dir=${BUILD_DIRECTORY}`],
    {
      cwd: DEV_APP_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  )

const serveFile = (request, response) => {
  const filePath = path.join(BUILD_DIRECTORY, new URL(request.url, 'http://localhost').pathname)
  const isFile = fs.statSync(filePath, { throwIfNoEntry: false })?.isFile()
  fs.createReadStream(isFile ? filePath : path.join(BUILD_DIRECTORY, 'index.html')).pipe(response)
}

/** Serves the dev entry's browser build at PREVIEW_URL, beside a seeded server. */
module.exports = async () => {
  const [stopServer] = await Promise.all([startServer('screens', ['--seed']), buildPreview()])
  const fileServer = http.createServer(serveFile).listen(0, '127.0.0.1')
  await once(fileServer, 'listening')
  process.env.PREVIEW_URL = `http://127.0.0.1:${fileServer.address().port}`
  return async () => {
    fileServer.close()
    await stopServer()
  }
}

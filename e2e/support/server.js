const { execFile, spawn } = require('node:child_process')
const { once } = require('node:events')
const fs = require('node:fs')
const path = require('node:path')
const readline = require('node:readline')
const { promisify } = require('node:util')

const ROOT_DIRECTORY = path.resolve(__dirname, '../..')
const MANAGE_ARGUMENTS = ['run', '--silent', 'manage', '--']

const getProcessOptions = () => ({
  cwd: ROOT_DIRECTORY,
  env: { ...process.env, DATABASE_URL: process.env.TEST_DATABASE_URL },
})

/** Starts the API and a worker on a new database, sets TEST_SERVER_URL, and returns a function that stops them. */
exports.startServer = async (name, options = []) => {
  const databaseUrl = process.env.DATABASE_URL ?? 'postgres:///lintel'
  process.env.TEST_DATABASE_URL = databaseUrl.replace(/(\?|$)/, `_${name}_test$1`)
  const server = spawn('npm', [...MANAGE_ARGUMENTS, 'run_test_server', ...options], {
    ...getProcessOptions(),
    stdio: ['pipe', 'pipe', 'inherit'],
  })
  const exit = once(server, 'exit')

  for await (const line of readline.createInterface(server.stdout)) {
    process.env.TEST_SERVER_URL = JSON.parse(line).url
    return async () => {
      server.stdin.end()
      await exit
    }
  }
  throw new Error('run_test_server exited before it printed its URL')
}

/** Runs a Django management command on the test server's database, and returns its output. */
exports.runServerCommand = async (...commandArguments) => {
  const { stdout } = await promisify(execFile)(
    'npm',
    [...MANAGE_ARGUMENTS, ...commandArguments],
    getProcessOptions(),
  )
  return stdout.trim()
}

/** Returns what the fake backend of `channel` has recorded for the test server, oldest first. */
exports.readRecordedMessages = (channel) => {
  const databaseName = new URL(process.env.TEST_DATABASE_URL).pathname
  const directory = path.join(ROOT_DIRECTORY, 'var/messages', databaseName)
  const location = path.join(directory, channel === 'email' ? 'email' : `${channel}.jsonl`)
  if (!fs.existsSync(location)) {
    return []
  }
  return channel === 'email'
    ? fs
        .readdirSync(location)
        .sort()
        .map((fileName) => fs.readFileSync(path.join(location, fileName), 'utf8'))
    : fs.readFileSync(location, 'utf8').split('\n')
}

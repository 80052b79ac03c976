// Fails when an exported phone bundle is too large or holds a module from dev/.
const assert = require('node:assert')
const fs = require('node:fs')
const path = require('node:path')

const MAX_BYTECODE_BYTES = 7_000_000

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(process.argv[2], '_expo/static/js', platform)
  const bytecodeName = fs.readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'))
  const bytecodePath = path.join(bundleDirectory, bytecodeName)
  const { size } = fs.statSync(bytecodePath)
  const { sources } = JSON.parse(fs.readFileSync(`${bytecodePath}.map`, 'utf8'))
  const projectSources = sources.filter((source) => !source.includes('node_modules'))

  console.log(`${platform}: ${size} bytes of Hermes bytecode from ${projectSources.length} project modules`)
  assert(projectSources.includes('/mobile/App.tsx'), 'expected source paths relative to the repository root')
  assert.deepEqual(
    projectSources.filter((source) => source.startsWith('/dev/')),
    [],
  )
  assert(size <= MAX_BYTECODE_BYTES, `bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, got ${size}`)
}

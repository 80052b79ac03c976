const { startServer } = require('./server')

module.exports = async () => {
  globalThis.stopFlowServer = await startServer('flows')
}

module.exports = () => globalThis.stopFlowServer()

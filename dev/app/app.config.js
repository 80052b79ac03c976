const { expo } = require('../../mobile/app.json')

// Expo's hot reloading calls this, and Node 20 lacks it. Expo evaluates this file in its own process.
Promise.withResolvers ??= () => {
  const resolvers = {}
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }))
  return resolvers
}

// The production configuration, with its asset paths rebased and the browser preview added.
module.exports = {
  ...JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../../mobile/assets/')),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../../mobile/assets/icon.png' },
}

const { expo } = require('../../mobile/app.json')

// The production configuration, with its asset paths rebased and the browser preview added.
module.exports = {
  ...JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../../mobile/assets/')),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../../mobile/assets/icon.png' },
}

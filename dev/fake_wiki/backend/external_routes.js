// The site at `externalOrigin`: an embed, a sign-in provider and a plain page.
const {createHtmlReply, createRedirect} = require('./http');
const {renderPlainDocument} = require('./templates');

function getEmbed() {
  return createHtmlReply(renderPlainDocument('Embedded frame'));
}

function authorizeSignIn({origin}) {
  return createRedirect(`${origin}/auth/google/callback`);
}

function getExternalPage() {
  return createHtmlReply(
    renderPlainDocument('External site', '<p>This is not the wiki.</p>'),
  );
}

const EXTERNAL_ROUTES = [
  ['GET', /^\/embed$/, getEmbed],
  ['GET', /^\/fake-provider\/authorize$/, authorizeSignIn],
  ['GET', /^\//, getExternalPage],
];

module.exports = {EXTERNAL_ROUTES};

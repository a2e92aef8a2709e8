const {addSamplePages} = require('./fake_wiki/sample_pages');
const {startFakeWiki} = require('./fake_wiki/server');

const PORT = 4010;

async function startDevelopmentWiki() {
  const wiki = await startFakeWiki({port: PORT});
  addSamplePages(wiki);
  console.log(
    `The fake wiki is running at ${wiki.origin}\n` +
      'Next, run `npm run ios` or `npm run android` in a second terminal.\n' +
      'Sign in with the one button on the login page; there is no password.',
  );
}

startDevelopmentWiki().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `The fake wiki cannot start: port ${PORT} is in use. ` +
          'Stop the program that uses it (often another `npm run dev`) and try again.'
      : error,
  );
  process.exitCode = 1;
});

const SAMPLE_PAGES = {
  demo: [
    [
      'Welcome',
      'This wiki runs on your computer and forgets its edits when it stops.',
      'Tap a line to edit it, or open [Ideas], [Notation] or [買い物リスト].',
      'Another project: [/team/Meeting notes]',
      '#sample',
    ],
    [
      'Ideas',
      'Weekend',
      ' Walk along the river',
      ' Bake bread 🍞',
      'Reading',
      ' Essays on paper making',
      '  Take notes in [Reading log]',
      '#sample',
    ],
    [
      'Notation',
      '[* bold], [/ italic], [- strike], `code` and [$ E = mc^2]',
      '> A quotation',
      'An icon: [test-user.icon]',
      'A link to [https://example.com another site]',
      'code:hello.js',
      " console.log('Hello');",
      'table:sizes',
      ' A4\t210\t297',
      ' A5\t148\t210',
    ],
    [
      '買い物リスト',
      '八百屋',
      '\u3000大根',
      '\u3000みかん 🍊',
      '文房具屋',
      '\u3000懐紙',
      '\u3000筆ペン',
      '#sample',
    ],
  ],
  team: [['Meeting notes', 'Agenda', ' Release checklist', ' 次回の日程']],
};

function addSamplePages(wiki) {
  for (const [project, pages] of Object.entries(SAMPLE_PAGES)) {
    pages.forEach(lines => wiki.setPage(project, lines));
  }
}

module.exports = {addSamplePages};

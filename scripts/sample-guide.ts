/** The sample book. Each string is a paragraph. */
export const guide = {
  title: 'A Short Guide to Margent',
  author: 'The Margent contributors',
  chapters: [
    {
      title: 'Reading along',
      paragraphs: [
        'Welcome to Margent, a player for audiobooks that you want to study. The voice that you hear is a small speech synthesiser, so please forgive its manners. Your own books will sound much better.',
        'Watch the page while you listen. The sentence that is being spoken lights up, and the text moves to keep it in view. Nobody prepared those timings. A moment ago, this device listened to the recording and worked out where each sentence begins.',
        'Tap any sentence and choose Play from here, and the narrator will go straight to it. If you scroll away to look at something else, a button brings you back.',
      ],
    },
    {
      title: 'Making it yours',
      paragraphs: [
        'Open the display settings at the top of the page to choose a typeface, a size and a colour of paper. Each change shows at once, so take your time.',
        'The player can go slower for a hard chapter, or faster for an easy one. It remembers the speed of every book. At night, set the sleep timer, and the sound will fade gently when the time is up.',
      ],
    },
    {
      title: 'Keeping what matters',
      paragraphs: [
        'When a passage deserves a second look, select it and write a note. The note keeps its place in both the text and the recording. You can try that now, with this very sentence.',
        'A passage can also become a flashcard. Cards that you find hard return soon, and cards that you know well wait longer. A few minutes each day is enough to remember a whole book.',
      ],
    },
    {
      title: 'Your own books',
      paragraphs: [
        'Go back to the library and choose Import. Pick an audiobook that you own, either as one file or as a folder of tracks. Then attach the electronic edition of the same book.',
        'Margent starts with the chapter that you are hearing, so you can read along almost at once. Keep the app open for a few minutes while it finishes the rest. All of this happens on your device, and nothing is uploaded.',
        'That is the end of the guide. You may delete it whenever you like. Happy listening!',
      ],
    },
  ],
}

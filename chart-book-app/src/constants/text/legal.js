// Each section is a heading and its paragraphs. After a change, `node dev/writeLegalPages.js` writes
// the same text to the web pages in public/.
export default {
  privacy: {
    title: 'Privacy policy',
    sections: [
      [
        'Without an account',
        'Your songs, playlists, settings and recordings are kept on your device. Shedbook has no advertising, analytics or tracking, and sends nothing anywhere unless you share it or back it up. Your phone’s own backup service may include the app’s data.',
        'The microphone is used only when you ask Shedbook to record.',
      ],
      [
        'With an account',
        'The server that you sign in to keeps your e-mail address, and one-way hashes of your password, your recovery code and each sign-in. It sends no e-mail.',
        'When you press Backup now, it stores your songs, playlists and settings, the names and dates of your recordings and, if you have switched that on, their sound. While you are signed in, the screens that offer a backup ask the server whether it can be reached, and the Account screen asks how much room is left.',
      ],
      [
        'Who can see a backup',
        'A backup travels encrypted, and no other account can read it. It is not end-to-end encrypted, so whoever runs the server can. The Account screen shows which server that is.',
      ],
      [
        'Logs',
        'The server logs the time, path and result of each request, without your e-mail or network address. To slow down password guessing, it counts attempts under hashes of those two, for up to 75 minutes. Whoever runs the server may keep further logs, and copies of its data.',
      ],
      [
        'How long it is kept',
        'A song, playlist or recording that you delete leaves the server at your next backup; only its id and dates stay, so that it is deleted on your other devices too. The rest is kept until you delete your account.',
      ],
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      [
        'Your music',
        'The charts that you write and the takes that you record are yours. Backing them up allows the server to store them and to give them back to you, and nothing else.',
        'Charts that you import are other people’s work. It is up to you to have the right to whatever you share or publish.',
      ],
      [
        'Your account',
        'An account is optional. Keep its password and recovery code safe: without one of them, nobody can sign in to it.',
        'An account is for backing up your own book. The room for it is limited, and whoever runs the server may set further terms.',
      ],
      ['Cost', 'Nothing is sold in Shedbook. The add-on packs are free to unlock.'],
      [
        'No guarantee',
        'Shedbook is provided as it is, with no warranty beyond what the law requires. Devices and servers can fail, so also save your book to a file from time to time.',
      ],
    ],
  },
  'delete-account': {
    title: 'Deleting your account',
    sections: [
      [
        'How to delete it',
        'In Shedbook, on any phone or in a browser, open Settings and sign in. Press Account, then Delete account, and enter your password.',
        'If you have forgotten the password, first reset it with your recovery code. If you have neither, ask whoever runs the server.',
      ],
      [
        'What is erased',
        'Your e-mail address, your password and recovery code, and every song, playlist, setting and recording in your backup are erased from the server at once, and all your devices are signed out. This cannot be undone. Copies that the server’s operator has made of its data last as long as the operator keeps them.',
      ],
      [
        'What stays',
        'The book on each of your devices stays, as do files that you have saved or shared. To erase the book too, uninstall the app, or clear the site’s data in your browser.',
      ],
    ],
  },
};

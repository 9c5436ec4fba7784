<!doctype html>
<!-- Written by dev/writeLegalPages.js from src/constants/text/legal.js. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy policy · Shedbook</title>
    <link rel="stylesheet" href="legal.css" />
  </head>
  <body>
    <main>
      <h1>Privacy policy</h1>
      <h2>Without an account</h2>
      <p>
        Your songs, playlists, settings and recordings are kept on your device. Shedbook has no
        advertising, analytics or tracking, and sends nothing anywhere unless you share it or back
        it up. Your phone’s own backup service may include the app’s data.
      </p>
      <p>The microphone is used only when you ask Shedbook to record.</p>
      <h2>With an account</h2>
      <p>
        The server that you sign in to keeps your e-mail address, and one-way hashes of your
        password, your recovery code and each sign-in. It sends no e-mail.
      </p>
      <p>
        When you press Backup now, it stores your songs, playlists and settings, the names and dates
        of your recordings and, if you have switched that on, their sound. While you are signed in,
        the screens that offer a backup ask the server whether it can be reached, and the Account
        screen asks how much room is left.
      </p>
      <h2>Who can see a backup</h2>
      <p>
        A backup travels encrypted, and no other account can read it. It is not end-to-end
        encrypted, so whoever runs the server can. The Account screen shows which server that is.
      </p>
      <h2>Logs</h2>
      <p>
        The server logs the time, path and result of each request, without your e-mail or network
        address. To slow down password guessing, it counts attempts under hashes of those two, for
        up to 75 minutes. Whoever runs the server may keep further logs, and copies of its data.
      </p>
      <h2>How long it is kept</h2>
      <p>
        A song, playlist or recording that you delete leaves the server at your next backup; only
        its id and dates stay, so that it is deleted on your other devices too. The rest is kept
        until you delete your account.
      </p>
    </main>
    <nav>
      <a href="./">Shedbook</a>
      <a href="privacy.html">Privacy policy</a>
      <a href="terms.html">Terms of use</a>
      <a href="delete-account.html">Deleting your account</a>
    </nav>
  </body>
</html>

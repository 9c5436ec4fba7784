<!doctype html>
<!-- Written by dev/writeLegalPages.js from src/constants/text/legal.js. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Deleting your account · Shedbook</title>
    <link rel="stylesheet" href="legal.css" />
  </head>
  <body>
    <main>
      <h1>Deleting your account</h1>
      <h2>How to delete it</h2>
      <p>
        In Shedbook, on any phone or in a browser, open Settings and sign in. Press Account, then
        Delete account, and enter your password.
      </p>
      <p>
        If you have forgotten the password, first reset it with your recovery code. If you have
        neither, ask whoever runs the server.
      </p>
      <h2>What is erased</h2>
      <p>
        Your e-mail address, your password and recovery code, and every song, playlist, setting and
        recording in your backup are erased from the server at once, and all your devices are signed
        out. This cannot be undone. Copies that the server’s operator has made of its data last as
        long as the operator keeps them.
      </p>
      <h2>What stays</h2>
      <p>
        The book on each of your devices stays, as do files that you have saved or shared. To erase
        the book too, uninstall the app, or clear the site’s data in your browser.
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

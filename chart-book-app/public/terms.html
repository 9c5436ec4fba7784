<!doctype html>
<!-- Written by dev/writeLegalPages.js from src/constants/text/legal.js. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Terms of use · Shedbook</title>
    <link rel="stylesheet" href="legal.css" />
  </head>
  <body>
    <main>
      <h1>Terms of use</h1>
      <h2>Your music</h2>
      <p>
        The charts that you write and the takes that you record are yours. Backing them up allows
        the server to store them and to give them back to you, and nothing else.
      </p>
      <p>
        Charts that you import are other people’s work. It is up to you to have the right to
        whatever you share or publish.
      </p>
      <h2>Your account</h2>
      <p>
        An account is optional. Keep its password and recovery code safe: without one of them,
        nobody can sign in to it.
      </p>
      <p>
        An account is for backing up your own book. The room for it is limited, and whoever runs the
        server may set further terms.
      </p>
      <h2>Cost</h2>
      <p>Nothing is sold in Shedbook. The add-on packs are free to unlock.</p>
      <h2>No guarantee</h2>
      <p>
        Shedbook is provided as it is, with no warranty beyond what the law requires. Devices and
        servers can fail, so also save your book to a file from time to time.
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

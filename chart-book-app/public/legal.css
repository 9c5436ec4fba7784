/* Written by dev/writeLegalPages.js. */
body {
  max-width: 760px;
  margin: auto;
  padding: 24px;
  font:
    16px/1.6 system-ui,
    sans-serif;
  background: #0a0e17;
  color: rgba(255, 255, 255, 0.7);
}
h1 {
  font-size: 28px;
  color: #ffd700;
}
h2 {
  margin-top: 32px;
  font-size: 20px;
  color: #ffffff;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  margin-top: 32px;
  border-top: 1px solid #333333;
}
a {
  padding: 12px 0;
  color: #bb86fc;
}

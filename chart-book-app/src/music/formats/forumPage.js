import { escapeUTF8 } from 'entities';

/** The HTML file in which forum links are e-mailed: the `link` and a visible list of `songTitles`. */
export const writeForumPage = ({ title, link, songTitles }) => `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeUTF8(title)}</title>
</head>
<body style="font-family: sans-serif">
<h1><a href="${link}">${escapeUTF8(title)}</a></h1>
<ol>
${songTitles.map((songTitle) => `<li>${escapeUTF8(songTitle)}</li>`).join('\n')}
</ol>
</body>
</html>
`;

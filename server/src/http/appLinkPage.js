import { createHash } from 'node:crypto';
import { contentSecurityPolicy } from 'helmet';

// The secret travels in the URL fragment, which browsers send to no server and no proxy log.
// Some browsers block the automatic redirect, so the link is the fallback.
const FORWARD_SCRIPT = `
  const link = document.querySelector('a');
  link.href += location.hash.slice(1);
  location.replace(link.href);
`;

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { display: grid; place-items: center; min-height: 90vh; margin: 0; text-align: center;
    background: #f9fafb; color: #1c1c1e; }
  main { max-width: 22rem; padding: 20px; }
  h1 { font-size: 24px; }
  a { display: block; margin: 32px 0 20px; padding: 14px; border-radius: 12px; background: #2563eb;
    color: #fff; font-weight: 600; text-decoration: none; }
  p { color: #4b5563; }
  @media (prefers-color-scheme: dark) {
    body { background: #0b0b0c; color: #f3f4f6; }
    p { color: #9ca3af; }
  }
`;

function getHashSource(text) {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

const setContentSecurityPolicy = contentSecurityPolicy({
  directives: { scriptSrc: [getHashSource(FORWARD_SCRIPT)], styleSrc: [getHashSource(STYLE)] },
});

/**
 * Creates the handlers of a static page that opens `appUrlPrefix` followed by the page's URL
 * fragment. The arguments are inserted as HTML and must be constants.
 */
export function createAppLinkPage({ appUrlPrefix, heading, paragraphs }) {
  const html = `<!doctype html>
<html lang="zh-Hant-TW">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>掌中櫃 Palmtill</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <main>
      <h1>${heading.chinese}<br><span lang="en">${heading.english}</span></h1>
      <a href="${appUrlPrefix}">開啟掌中櫃 · <span lang="en">Open Palmtill</span></a>
      <p>${paragraphs.chinese}</p>
      <p lang="en">${paragraphs.english}</p>
    </main>
    <script>${FORWARD_SCRIPT}</script>
  </body>
</html>`;
  return [setContentSecurityPolicy, (request, response) => response.type('html').send(html)];
}

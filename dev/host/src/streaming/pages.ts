const STYLE = `
  :root { color-scheme: dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 800px; margin: 2rem auto; padding: 0 1rem }
  video { width: 100%; height: 60vh; background: #000; border-radius: 12px }
  form, nav { display: flex; gap: .5rem; margin-top: 1rem }
  input { flex: 1 }
  a, button, input { padding: .6rem 1rem; border: 1px solid; border-radius: 8px; font: inherit }`;

const escape = (text: string) =>
  text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

function page(name: string, body: string): Response {
  const title = `Stand-in for ${name} (demo)`;
  return new Response(
    `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
     <title>${title}</title><style>${STYLE}</style><h1>${title}</h1>${body}`,
    { headers: { "content-type": "text/html; charset=utf-8" } },
  );
}

export function consentPage(
  name: string,
  allow: string,
  deny: string,
): Response {
  return page(
    name,
    `<p>Let Bandstand stream to this made-up account?</p>
     <nav><a href="${escape(allow)}">Allow</a><a href="${escape(deny)}">Deny</a></nav>`,
  );
}

export function watchPage({
  name,
  title,
}: {
  name: string;
  title: string;
}): Response {
  return page(
    name,
    `<h2>${escape(title)}</h2><video src="/video" autoplay muted controls playsinline></video>
     <p>Keep this in a window of its own: hiding Bandstand's tab puts its cover up.</p>
     <form method="post" action="/say" onsubmit="setTimeout(() => this.reset())">
       <input name="words" aria-label="Chat" autocomplete="off" required><button>Send to chat</button>
     </form>`,
  );
}

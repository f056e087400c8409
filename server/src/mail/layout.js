import escape from "escape-html";

const FONT = "-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

export const plainTextOf = ({ subject, paragraphs, code, action, footer }) =>
  [subject, ...paragraphs, code, action && `${action.label}: ${action.url}`, footer]
    .filter(Boolean)
    .join("\n\n");

const paragraph = (text) =>
  `<p dir="auto" style="margin:0 0 12px;white-space:pre-wrap">${escape(text)}</p>`;

const codeBox = (code) =>
  `<p style="margin:20px 0 0;padding:16px;border-radius:12px;background:#f0eadd;text-align:center;
    font-size:34px;font-weight:800;letter-spacing:8px">${escape(code)}</p>`;

const button = ({ label, url }) =>
  `<a href="${escape(url)}" style="display:block;margin-top:20px;padding:14px;border-radius:14px;
    background:#f0b64f;color:#1e1604;font-weight:700;text-align:center;text-decoration:none"
    >${escape(label)}</a>`;

export const htmlOf = ({ language, subject, paragraphs, code, action, footer = "" }) =>
  `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px 16px;background:#f8f4ec;color:#1e2030;font:16px/1.5 ${FONT}">
  <div style="max-width:480px;margin:0 auto">
    <div style="padding:16px 24px;border-radius:22px 22px 0 0;background:#13141f;color:#f5efe4;
      font-size:26px;font-weight:800"
      >twon<span style="color:#f0b64f">o</span><span style="color:#5cc4b0">o</span>ns</div>
    <div style="padding:24px;border:1px solid #e4ddcd;border-radius:0 0 22px 22px;background:#fff">
      <h1 style="margin:0 0 12px;font-size:20px">${escape(subject)}</h1>
      ${paragraphs.map(paragraph).join("\n")}
      ${code ? codeBox(code) : ""}
      ${action ? button(action) : ""}
    </div>
    <p style="margin:16px 24px;color:#5f6073;font-size:13px">${escape(footer)}</p>
  </div>
</body>
</html>`;

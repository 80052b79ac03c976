@page {
  size: A4;
  margin: 20mm 18mm;
  @bottom-center { content: counter(page) ' / ' counter(pages); direction: ltr; color: #5b6779; font: 8pt 'Noto Sans', sans-serif; }
}
body {
  margin: 0;
  color: #101828;
  font: 10pt/1.5 'Noto Sans', 'Noto Sans Arabic', 'Noto Sans Hebrew', -apple-system, Roboto, sans-serif;
  -webkit-print-color-adjust: exact;
}
h1 { margin: 0; color: #0d63c9; font-size: 19pt; line-height: 1.25; }
h2 { margin: 20pt 0 6pt; font-size: 11.5pt; break-after: avoid; }
table { width: 100%; border-collapse: collapse; }
td, th { padding: 0; text-align: start; vertical-align: top; }
tr { break-inside: avoid; }
.letterhead { margin-bottom: 20pt; border-bottom: 2pt solid #0d63c9; }
.letterhead td { padding-bottom: 12pt; }
.issuer { font-size: 14pt; font-weight: 700; }
.muted { color: #5b6779; }
.strong { font-weight: 700; }
.multiline { white-space: pre-line; }
.end, .amount { text-align: end; }
.amount { white-space: nowrap; font-variant-numeric: tabular-nums; }
.label { color: #5b6779; font-size: 8.5pt; }
.facts { margin-bottom: 16pt; table-layout: fixed; }
.facts td { padding: 0 0 9pt; overflow-wrap: anywhere; }
.panel { margin: 14pt 0; padding: 12pt 16pt; border-radius: 8pt; background: #f4f6f9; break-inside: avoid; }
.headline { font-size: 22pt; font-weight: 700; line-height: 1.3; }
.rows th { padding: 6pt 4pt; border-bottom: 1pt solid #8792a2; color: #5b6779; font-size: 8.5pt; font-weight: 400; }
.rows td { padding: 6pt 4pt; border-bottom: 0.5pt solid #e4e8ee; }
.rows .total td { border-top: 1pt solid #101828; border-bottom: 0; font-weight: 700; }
.badge { display: inline-block; padding: 2pt 10pt; border-radius: 10pt; font-size: 9pt; font-weight: 700; }
.badge.success { background: #ddf4e6; color: #11703f; }
.badge.danger { background: #fde4e1; color: #b42318; }
.badge.neutral { background: #eaedf2; color: #475467; }

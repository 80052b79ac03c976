from lintel.core.connections import release_connection

# A longer statement prints its totals and refers to the CSV.
MAX_PDF_ROW_COUNT = 2000


def render_pdf(html: str) -> bytes:
    """Render `html` to a PDF without fetching any URL or local file."""
    release_connection()
    # WeasyPrint is imported on first use because of its load time and memory.
    from weasyprint import HTML
    from weasyprint.urls import URLFetcher

    pdf: bytes = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols={"data"})).write_pdf()
    return pdf

from io import BytesIO

from PIL import Image
from pypdf import PdfReader

from lintel.core.pdf import render_pdf


def test_renderer_does_not_read_local_file(tmp_path):
    photo_path = tmp_path / "photo.jpg"
    Image.new("RGB", (8, 8)).save(photo_path)

    content = render_pdf(f'<img src="{photo_path.as_uri()}">')

    assert len(PdfReader(BytesIO(content)).pages[0].images) == 0


def test_renderer_does_not_fetch_url(monkeypatch):
    requested_hosts = []

    def refuse_connection(connection):
        requested_hosts.append(connection.host)
        raise OSError

    monkeypatch.setattr("http.client.HTTPConnection.connect", refuse_connection)

    render_pdf('<img src="http://images.test/photo.jpg">')

    assert requested_hosts == []

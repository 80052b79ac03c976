FROM python:3.11-slim-bookworm AS packages
RUN pip install --no-cache-dir poetry==2.5.4
WORKDIR /app/backend
COPY backend/pyproject.toml backend/poetry.toml backend/poetry.lock ./
RUN poetry install --only main --compile --no-interaction --no-cache

FROM python:3.11-slim-bookworm
RUN apt-get update \
    && apt-get install --yes --no-install-recommends \
        libpango-1.0-0 libpangoft2-1.0-0 libharfbuzz-subset0 fonts-noto-core fonts-noto-cjk \
        media-types postgresql-client \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --uid 10001 --create-home lintel \
    && install --directory --owner lintel /var/lib/lintel/media
WORKDIR /app/backend
COPY --from=packages /app/backend/.venv .venv
COPY backend .
ENV PATH=/app/backend/.venv/bin:$PATH PYTHONUNBUFFERED=1 MEDIA_ROOT=/var/lib/lintel/media
RUN python -m compileall -q config lintel
USER lintel
EXPOSE 8000

name: lintel

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-server: &server
  <<: *service
  build:
    context: ..
    dockerfile: deploy/Dockerfile
  init: true
  cap_drop: [ALL]
  security_opt: ['no-new-privileges:true']
  env_file: .env
  environment:
    SECRET_KEY: ${SECRET_KEY:?Set SECRET_KEY in .env}
    PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
    DATABASE_URL: postgres://lintel:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@postgres/lintel
    REDIS_URL: redis://redis:6379/0
    PROXY_COUNT: 1
    LOG_REQUESTS: ${LOG_REQUESTS:-true}
    UVICORN_HOST: 0.0.0.0
  volumes:
    - media:/var/lib/lintel/media
  depends_on:
    manage:
      condition: service_completed_successfully
    redis:
      condition: service_healthy

services:
  proxy:
    <<: *service
    image: caddy:2-alpine
    environment:
      DOMAIN: ${DOMAIN}
    ports: ['80:80', '443:443']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  # Migrates before the other processes start. `docker compose run manage …` runs any other command.
  manage:
    <<: *server
    restart: 'no'
    entrypoint: python manage.py
    command: migrate --no-input
    depends_on:
      postgres:
        condition: service_healthy

  api:
    <<: *server
    command: >-
      uvicorn config.asgi:application --lifespan=off --log-level=warning --no-server-header
      --timeout-keep-alive=75 --timeout-graceful-shutdown=8 --ws-max-size=4096
    deploy:
      replicas: ${API_COUNT:-2}
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - from urllib.request import urlopen; urlopen("http://127.0.0.1:8000/api/v1/health/ready")
      interval: 15s
      timeout: 15s
      start_period: 30s

  worker:
    <<: *server
    command: >-
      celery --quiet --app=config worker --concurrency=2 --max-memory-per-child=500000
      --without-mingle --without-gossip --without-heartbeat
    stop_grace_period: 1m
    deploy:
      replicas: ${WORKER_COUNT:-1}

  beat:
    <<: *server
    # A fixed name prevents a second replica, which would queue every job twice.
    container_name: lintel-beat
    command: celery --quiet --app=config beat

  postgres:
    <<: *service
    image: postgres:15-bookworm
    shm_size: 256mb
    environment:
      POSTGRES_USER: lintel
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
      POSTGRES_INITDB_ARGS: --data-checksums
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host=127.0.0.1 --username=lintel
      interval: 5s
      start_period: 1m

  redis:
    <<: *service
    image: redis:7-alpine
    healthcheck:
      test: redis-cli ping
      interval: 5s

  mqtt-bridge:
    <<: *server
    profiles: [mqtt]
    container_name: lintel-mqtt-bridge
    command: python manage.py run_mqtt_bridge

  mqtt-broker:
    <<: *service
    profiles: [mqtt]
    image: eclipse-mosquitto:2
    command: mosquitto -c /etc/mosquitto/mosquitto.conf
    ports: ['8883:8883']
    volumes:
      - ./mosquitto:/etc/mosquitto

volumes:
  certificates:
  database:
  media:

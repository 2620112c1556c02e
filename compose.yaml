# This file has not been run: see docs/server.md. Its variables come from a .env file beside it.
services:
  doglife:
    build: .
    restart: unless-stopped
    environment:
      DATABASE_URL: postgres://postgres@database/postgres
      # Apart from the address, where it would need percent-encoding.
      PGPASSWORD: ${POSTGRES_PASSWORD:?}
      SMTP_URL: ${SMTP_URL:?}
      MAIL_FROM: ${MAIL_FROM:?}
      DOGLIFE_PROXIES: 1
    volumes: ['data:/data', 'backups:/backups']
    depends_on:
      database: { condition: service_healthy }
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck: { test: pg_isready -h 127.0.0.1 -U postgres, interval: 5s }
  tls:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN:?} --to doglife:8787
    ports: ['80:80', '443:443']
    volumes: ['certificates:/data']
volumes: { data: {}, backups: {}, database: {}, certificates: {} }

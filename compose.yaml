# Team Case on PostgreSQL, behind Caddy, which gets and renews the HTTPS certificate. The settings go in .env: see docs/operations.md.
name: teamcase

services:
  server:
    build: .
    init: true
    restart: unless-stopped
    # Longer than the 25 seconds that the server gives to requests in flight.
    stop_grace_period: 45s
    depends_on:
      database: { condition: service_healthy }
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      MASTER_KEY: ${MASTER_KEY:?Set MASTER_KEY in .env}
      DATABASE_URL: postgres://teamcase:${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env}@database/teamcase
      SMTP_URL: ${SMTP_URL:?Set SMTP_URL in .env}
      MAIL_FROM: ${MAIL_FROM:?Set MAIL_FROM in .env}
      SMTP_REQUIRE_TLS: ${SMTP_REQUIRE_TLS:-}
      SIGN_UP: ${SIGN_UP:-}
      TRUST_PROXY: 1
      BACKUP_DIR: /backups/nightly
    volumes:
      - files:/data
      - backups:/backups

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_PASSWORD: ${DATABASE_ADMIN_PASSWORD:?Set DATABASE_ADMIN_PASSWORD in .env}
    configs:
      - source: database-role
        target: /docker-entrypoint-initdb.d/teamcase.sql
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, which the image opens only once it has run the script above.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=postgres]
      interval: 5s
      retries: 20

  https:
    image: caddy:2
    restart: unless-stopped
    command: [caddy, reverse-proxy, --from, '${DOMAIN}', --to, 'server:3000']
    ports: ['80:80', '443:443']
    volumes:
      - certificates:/data

configs:
  database-role:
    content: |
      CREATE ROLE teamcase LOGIN CREATEROLE PASSWORD '${DATABASE_PASSWORD}';
      CREATE DATABASE teamcase OWNER teamcase;

volumes:
  backups:
  certificates:
  database:
  files:

# The server behind Caddy, which gets and renews its certificate. See docs/hosting.md.
name: return-visit-tracker

services:
  server:
    build: .
    env_file: .env
    environment:
      SMTP_URL: ${SMTP_URL:?Set it in .env, so that sign-in codes can be sent}
      MAIL_FROM: ${MAIL_FROM:?Set it in .env to the address that sign-in codes come from}
      # No port is published, so only Caddy can connect.
      TRUST_PROXY: 'true'
    volumes:
      - data:/data
      - backups:/backups
    init: true
    cap_drop: [ALL]
    security_opt: ['no-new-privileges:true']
    stop_grace_period: 1m
    restart: unless-stopped

  caddy:
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN:?Set it in .env to the name that points at this machine}
      UPSTREAM: server:3000
    ports: ['80:80', '443:443']
    volumes:
      - ./deploy/Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on:
      server:
        condition: service_healthy
    restart: unless-stopped

volumes:
  data:
  backups:
  certificates:

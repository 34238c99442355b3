name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

jobs:
  test:
    runs-on: ubuntu-latest
    # .ci/run installs Caddy, Chromium and PostgreSQL from Debian.
    container: node:20-bookworm
    timeout-minutes: 30
    steps:
      - uses: actions/checkout@v4
      - run: git config --global --add safe.directory "$GITHUB_WORKSPACE"
      - run: .ci/run

  image:
    runs-on: ubuntu-latest
    timeout-minutes: 15
    steps:
      - uses: actions/checkout@v4
      - name: Build the image and wait until it is healthy
        run: |
          printf '%s\n' DOMAIN=localhost SMTP_URL=smtp://127.0.0.1 MAIL_FROM=visits@example.org > .env
          docker compose up --build --wait server

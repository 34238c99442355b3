export const HELP = `Usage: return-visit-tracker [command]

Commands
  (none)          Serve the API and the app's browser build
  demo            The same on sample data, in memory, with the code 000000
  backup FILE     Save the whole database to FILE, even while the server runs
  restore FILE    Load FILE into an empty database. Everyone signs in again, and each
                  group's admin confirms its members
      --move      FILE is from a server that stayed stopped since, so skip both
      --identity KEY_FILE
                  The secret key of an encrypted FILE
  groups          List each group with its admin
  replace-admin EMAIL NEW_EMAIL
                  Give a group another admin, who then confirms its members
  delete-account EMAIL
                  Delete an account with all its records, for good
  -h, --help      Show this
  -v, --version   Show the version

Settings, from the environment
  PORT, HOST                    Where to listen (3000, 127.0.0.1)
  DATA_DIR                      Folder of the embedded database (your data folder)
  DATABASE_URL                  A PostgreSQL 15+ database to use instead (on another
                                machine: verified TLS, unless its sslmode says otherwise)
  BACKUP_DIR                    Full path for daily backups (DATA_DIR/backups), or off
  BACKUP_PUBLIC_KEY             An age public key to encrypt backups to (unset: plain)
  SMTP_URL, MAIL_FROM           Mail for sign-in codes (unset: they are printed)
  SIGN_UP                       Addresses, with commas, that need no join code; or open
                                (unset: open without mail, else by join code only)
  TLS_CERT_FILE, TLS_KEY_FILE   Serve HTTPS with this PEM certificate and key
  TRUST_PROXY                   true, or addresses: a proxy in front does the TLS
  SENTRY_DSN, MAPBOX_TOKEN      Crash reports and maps in the app (unset: off)

A HOST that other machines can reach needs mail, and TLS here or in a proxy.`;

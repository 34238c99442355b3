FROM node:24-slim AS build
WORKDIR /source
COPY package.json package-lock.json .npmrc ./
COPY app/package.json app/
COPY rules/package.json rules/
RUN npm ci --ignore-scripts --no-audit --no-fund
COPY . .
RUN node scripts/build.js
# Leaves only what the server needs, at the lockfile's versions.
RUN npm ci --omit=dev --workspaces=false --ignore-scripts --no-audit --no-fund

FROM node:24-slim
WORKDIR /opt/return-visit-tracker
COPY --from=build /source/package.json ./
COPY --from=build /source/node_modules node_modules
COPY --from=build /source/dist dist
RUN install -d -o node -g node -m 700 /data /backups
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data/live BACKUP_DIR=/backups
VOLUME /data /backups
EXPOSE 3000
HEALTHCHECK --start-period=2m --timeout=20s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ok}) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["node", "dist/server/cli.js"]

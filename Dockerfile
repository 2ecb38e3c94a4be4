FROM node:24-bookworm-slim AS build
WORKDIR /opt/teamcase
COPY . .
# Where the browser app sends crash reports. Without it, none are sent.
ARG TEAMCASE_SENTRY_DSN
RUN npm ci && npm run build -- --best
# Only the server's packages, at the versions of the lock file.
RUN npm ci --omit=dev --workspace=domain --include-workspace-root --ignore-scripts

FROM node:24-bookworm-slim
WORKDIR /opt/teamcase
COPY --from=build /opt/teamcase/package.json /opt/teamcase/LICENSE ./
COPY --from=build /opt/teamcase/node_modules node_modules
COPY --from=build /opt/teamcase/bin bin
COPY --from=build /opt/teamcase/domain domain
COPY --from=build /opt/teamcase/api/src api/src
COPY --from=build /opt/teamcase/app/web/dist app/web/dist
RUN ln -s /opt/teamcase/bin/teamcase.js /usr/local/bin/teamcase && install -d -o node -g node /data /backups

# A key made inside the container would vanish with it, and the data would be unreadable.
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data CREATE_MASTER_KEY=false
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/healthz`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["teamcase"]
CMD ["serve"]

# No image has been built from this file: see docs/server.md.
FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --ignore-scripts --pack-destination /tmp
WORKDIR /app
RUN npm install /tmp/doglife-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /app /app
RUN install -d -o node -m 700 /data /backups
USER node
ENV HOST=0.0.0.0 DOGLIFE_DATA_DIR=/data PATH=/app/node_modules/.bin:$PATH
VOLUME /data
EXPOSE 8787
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:8787/readyz').then((r) => process.exit(+!r.ok))"
ENTRYPOINT ["doglife"]
CMD ["serve"]

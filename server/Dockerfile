FROM rust:1.95-bookworm AS build
WORKDIR /build
COPY . .
RUN cargo build --release --locked --bin senda-server

FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --system --uid 10001 senda \
    && install --directory --owner senda --mode 700 /data /backups
COPY --from=build /build/target/release/senda-server /usr/local/bin/senda-server
USER senda
ENV SENDA_HOST=0.0.0.0 \
    SENDA_DATABASE_PATH=/data/senda.sqlite3 \
    SENDA_BACKUP_DIRECTORY=/backups
VOLUME ["/data", "/backups"]
EXPOSE 8787
CMD ["senda-server"]

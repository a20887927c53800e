FROM golang:1.26-alpine AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /voltine ./cmd/voltine

# Alpine has the root certificates, and wget for the health check. Migrations and time zones are in the binary.
FROM alpine:3.22
RUN adduser -D -u 10001 -h /var/lib/voltine voltine && install -d -o voltine -g voltine -m 700 /var/lib/voltine/storage
COPY --from=build /voltine /usr/local/bin/voltine
USER 10001
WORKDIR /var/lib/voltine
EXPOSE 8080
HEALTHCHECK --interval=10s --timeout=5s --start-period=30s CMD ["wget", "-q", "-O", "/dev/null", "http://127.0.0.1:8080/readyz"]
ENTRYPOINT ["voltine"]
CMD ["serve"]

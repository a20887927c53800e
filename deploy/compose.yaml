# Voltine on one host, behind a TLS proxy on that host. See docs/operations.md.
name: voltine

x-service: &service
  restart: unless-stopped
  # This driver rotates its files.
  logging: { driver: local }

x-health-timing: &health-timing
  interval: 10s
  timeout: 5s
  retries: 6

services:
  server:
    <<: *service
    build: ../server
    env_file: .env
    environment:
      DATABASE_URL: postgres://voltine:${POSTGRES_PASSWORD:?}@postgres/voltine?sslmode=disable
      REDIS_URL: redis://redis:6379
      MQTT_URL: mqtt://mosquitto:1883
      METRICS_ADDR: ':9090'
    ports:
      - '127.0.0.1:8080:8080'
      - '127.0.0.1:9090:9090'
    volumes:
      - exports:/var/lib/voltine/storage
    stop_grace_period: 30s
    depends_on:
      postgres: { condition: service_healthy }
      redis: { condition: service_healthy }
      mosquitto: { condition: service_healthy }

  postgres:
    <<: *service
    image: postgres:15-alpine
    environment:
      POSTGRES_USER: voltine
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    shm_size: 256mb
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      <<: *health-timing
      # TCP, because the image's temporary first-start server answers on the socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=voltine]

  redis:
    <<: *service
    image: redis:7-alpine
    # PostgreSQL records all pending work, so Redis saves nothing.
    command: [redis-server, --save, '']
    healthcheck:
      <<: *health-timing
      test: [CMD, redis-cli, ping]

  mosquitto:
    <<: *service
    image: eclipse-mosquitto:2.0
    user: mosquitto
    environment:
      MQTT_USERNAME: ${MQTT_USERNAME:?}
      MQTT_PASSWORD: ${MQTT_PASSWORD:?}
    command:
      - sh
      - -ec
      - |
        state=/mosquitto/data/dynamic-security.json
        [ -f "$$state" ] || mosquitto_ctrl dynsec init "$$state" "$$MQTT_USERNAME" "$$MQTT_PASSWORD"
        exec mosquitto -c /mosquitto/config/mosquitto.conf
    ports:
      - '8883:8883'
    volumes:
      - ./mosquitto/mosquitto.conf:/mosquitto/config/mosquitto.conf:ro
      - ${MQTT_CERTIFICATE_DIRECTORY:?}:/mosquitto/certs:ro
      - mosquitto:/mosquitto/data
    healthcheck:
      <<: *health-timing
      test: mosquitto_sub -h 127.0.0.1 -u "$$MQTT_USERNAME" -P "$$MQTT_PASSWORD" -t '$$SYS/broker/version' -C 1 -W 3

volumes:
  exports:
  mosquitto:
  postgres:

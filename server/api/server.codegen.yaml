package: api
output: server.gen.go
generate: {gin-server: true, strict-server: true}
compatibility: {always-prefix-enum-values: true}
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The WebSocket handler needs the raw connection, so the router registers it by hand.
  exclude-operation-ids: [streamEvents]

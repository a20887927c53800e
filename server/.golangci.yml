version: '2'
run:
  build-tags: [realdata]
  allow-serial-runners: true
linters:
  default: standard
  enable: [errorlint, lll, modernize, nilerr, revive, testifylint, unconvert, unparam, usestdlibvars]
  settings:
    lll:
      line-length: 130
    testifylint:
      disable: [float-compare, require-error]
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [voltine/server]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0

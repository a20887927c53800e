// Package migrations embeds the schema migrations. They only go forward: a backup is the way back.
package migrations

import "embed"

// Files holds the migrations in golang-migrate's naming scheme.
//
//go:embed *.sql
var Files embed.FS

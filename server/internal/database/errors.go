package database

import (
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsNotFound reports whether a query for one row found none.
func IsNotFound(err error) bool { return errors.Is(err, pgx.ErrNoRows) }

// IsUniqueViolation reports whether a statement broke a unique constraint.
func IsUniqueViolation(err error) bool { return hasCode(err, pgerrcode.UniqueViolation) }

// IsInvalidText reports whether a parameter held a NUL character or invalid UTF-8.
func IsInvalidText(err error) bool {
	return hasCode(err, pgerrcode.CharacterNotInRepertoire) || hasCode(err, pgerrcode.UntranslatableCharacter)
}

// IsUnavailable reports whether PostgreSQL is unreachable, is shutting down or has dropped the connection.
func IsUnavailable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) ||
		hasCode(err, pgerrcode.AdminShutdown) || hasCode(err, pgerrcode.CrashShutdown)
}

func hasCode(err error, code string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == code
}

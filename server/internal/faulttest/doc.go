// Package faulttest runs the production binary through crashes and outages.
// Its tests stop only the processes that they start.
package faulttest

package httpapi

// dereference returns the value of an optional parameter, or its zero value.
func dereference[T any](pointer *T) (value T) {
	if pointer != nil {
		value = *pointer
	}
	return value
}

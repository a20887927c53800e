package httpapi_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/apitest"
)

var invalidInputStatuses = []int{http.StatusBadRequest, http.StatusUnprocessableEntity}

// listBodyVariants returns a request for each body field of the contract that has schemaType, with that field set to literal.
func listBodyVariants(t *testing.T, schemaType, literal string) []operation {
	var variants []operation
	for _, original := range listOperations(t) {
		for name, property := range original.bodySchema.Properties {
			if !property.Value.Type.Includes(schemaType) {
				continue
			}
			var fields map[string]json.RawMessage
			require.NoError(t, json.Unmarshal([]byte(original.body), &fields), "examples[%q]", original.id)
			fields[name] = json.RawMessage(literal)
			var body strings.Builder
			encoder := json.NewEncoder(&body)
			encoder.SetEscapeHTML(false) // Placeholders have angle brackets.
			require.NoError(t, encoder.Encode(fields))

			variant := original
			variant.id, variant.body = original.id+"."+name, body.String()
			variants = append(variants, variant)
		}
	}
	require.NotEmpty(t, variants)
	return variants
}

// listQueryVariants returns a request for each query parameter of the contract, with that parameter set to value.
func listQueryVariants(t *testing.T, value string) []operation {
	var variants []operation
	for _, original := range listOperations(t) {
		for _, parameter := range original.parameters {
			if parameter.Value.In != "query" {
				continue
			}
			path, rawQuery, _ := strings.Cut(original.path, "?")
			query, err := url.ParseQuery(rawQuery)
			require.NoError(t, err)
			query.Set(parameter.Value.Name, value)

			variant := original
			variant.id, variant.path = original.id+"?"+parameter.Value.Name, path+"?"+query.Encode()
			variants = append(variants, variant)
		}
	}
	require.NotEmpty(t, variants)
	return variants
}

func TestEveryNumberFieldRefusesExtremeLiterals(t *testing.T) {
	account := apitest.NewFullAccount(t)
	ids := prepareIDs(account)

	for _, literal := range []string{"1e999999999", "-1e999999999", "9223372036854775807", strings.Repeat("9", 400)} {
		for _, variant := range append(listBodyVariants(t, "number", literal), listBodyVariants(t, "integer", literal)...) {
			assert.Contains(t, invalidInputStatuses, variant.sendRequest(account.Client, ids).Status, "%s = %s", variant.id, literal)
		}
	}
}

func TestNoTextInputCausesServerError(t *testing.T) {
	for name, text := range map[string]string{
		"NUL":        "a\x00b",
		"empty":      "",
		"long":       strings.Repeat("é", 2000),
		"first date": "0000-01-01",
		"last date":  "9999-12-31",
		"last month": "9999-12",
	} {
		t.Run(name, func(t *testing.T) {
			account := apitest.NewFullAccount(t)
			ids := prepareIDs(account)
			literal, err := json.Marshal(text)
			require.NoError(t, err)

			for _, variant := range append(listBodyVariants(t, "string", string(literal)), listQueryVariants(t, text)...) {
				assert.Less(t, variant.sendRequest(account.Client, ids).Status, http.StatusInternalServerError, variant.id)
			}
		})
	}
}

func TestJSONBodyIsLimitedTo64KiB(t *testing.T) {
	user := apitest.NewServer(t).SignUp()
	buildBody := func(byteCount int) string { return "{" + strings.Repeat(" ", byteCount-2) + "}" }

	assert.Equal(t, http.StatusOK, user.Patch("/me", buildBody(65_536)).Status)
	assert.Equal(t, http.StatusRequestEntityTooLarge, user.Patch("/me", buildBody(65_537)).Status)
}

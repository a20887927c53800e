package httpapi_test

import (
	"cmp"
	"maps"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/apitest"
)

// operation is one operation of the contract, with a request for it.
type operation struct {
	example
	id         string
	method     string
	isPublic   bool
	parameters openapi3.Parameters
	// bodySchema is empty without a JSON body.
	bodySchema *openapi3.Schema
}

func listOperations(t *testing.T) []operation {
	contract, err := apitest.LoadContract()
	require.NoError(t, err)
	var operations []operation
	for path, item := range contract.Paths.Map() {
		for method, declared := range item.Operations() {
			request := examples[declared.OperationID]
			request.path = cmp.Or(request.path, path)
			operations = append(operations, operation{
				example:    request,
				id:         declared.OperationID,
				method:     method,
				isPublic:   declared.Security != nil && len(*declared.Security) == 0,
				parameters: slices.Concat(item.Parameters, declared.Parameters),
				bodySchema: getBodySchema(declared),
			})
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return cmp.Compare(a.id, b.id) })
	return operations
}

func listProtectedOperations(t *testing.T) []operation {
	operations := slices.DeleteFunc(listOperations(t), func(o operation) bool { return o.isPublic })
	require.NotEmpty(t, operations)
	return operations
}

func getBodySchema(declared *openapi3.Operation) *openapi3.Schema {
	if declared.RequestBody != nil {
		if content, found := declared.RequestBody.Value.Content["application/json"]; found {
			return content.Schema.Value
		}
	}
	return &openapi3.Schema{}
}

// countIDInputs returns the number of UUIDs that the contract declares in the path, the query and the body.
func (o operation) countIDInputs() int {
	idCount := countUUIDs(o.bodySchema)
	for _, parameter := range o.parameters {
		idCount += countUUIDs(parameter.Value.Schema.Value)
	}
	return idCount
}

func countUUIDs(schema *openapi3.Schema) (idCount int) {
	if schema.Format == "uuid" {
		return 1
	}
	children := slices.Concat(slices.Collect(maps.Values(schema.Properties)), schema.AllOf, schema.OneOf, schema.AnyOf)
	if schema.Items != nil {
		children = append(children, schema.Items)
	}
	for _, child := range children {
		idCount += countUUIDs(child.Value)
	}
	return idCount
}

// sendRequest replaces each placeholder with its value in ids, or with an id that nothing has.
func (o operation) sendRequest(client *apitest.Client, ids map[string]string) apitest.Response {
	fillPlaceholders := func(text string) string {
		return placeholderPattern.ReplaceAllStringFunc(text, func(name string) string { return cmp.Or(ids[name], unknownID) })
	}
	if o.file != nil {
		return client.PostFile(fillPlaceholders(o.path), o.file)
	}
	return client.SendJSON(o.method, fillPlaceholders(o.path), fillPlaceholders(o.body))
}

func (o operation) listPlaceholders() []string {
	return placeholderPattern.FindAllString(o.path+o.body, -1)
}

package apitest

import (
	"bytes"
	"errors"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/assert"
)

// PostFile sends content as the multipart field "file".
func (c *Client) PostFile(path string, content []byte) Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "meter-file")
	if !assert.NoError(c.T, err) {
		return Response{t: c.T}
	}
	_, err = part.Write(content)
	assert.NoError(c.T, errors.Join(err, form.Close()))
	return c.SendRequest(http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}

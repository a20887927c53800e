package main

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"time"

	"voltine/server/api"
)

// setUpControl adds the routes that set the clock, run a job and give the demo login.
func (e *environment) setUpControl() {
	type clockState struct {
		Now time.Time `json:"now"`
	}
	addControlRoute(e, "GET /clock", func(*http.Request, struct{}) (any, error) {
		return clockState{Now: e.clock.Now()}, nil
	})
	addControlRoute(e, "PUT /clock", func(_ *http.Request, input clockState) (any, error) {
		e.clock.setTime(input.Now)
		return input, nil
	})
	addControlRoute(e, "GET /demo-credentials", func(*http.Request, struct{}) (any, error) {
		return api.SignInInput{Email: demoEmail, Password: demoPassword}, nil
	})
	addControlRoute(e, "POST /jobs/{name}", func(request *http.Request, _ struct{}) (any, error) {
		return nil, e.app.Jobs.RunDue(request.Context(), request.PathValue("name"))
	})
}

// addControlRoute serves handle on the control port, with an optional JSON body in and JSON out.
func addControlRoute[Input any](e *environment, pattern string, handle func(*http.Request, Input) (any, error)) {
	e.control.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
		var input Input
		if err := json.NewDecoder(request.Body).Decode(&input); err != nil && !errors.Is(err, io.EOF) {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		output, err := handle(request, input)
		if err == nil {
			writer.Header().Set("Content-Type", "application/json")
			err = json.NewEncoder(writer).Encode(output)
		}
		if err != nil {
			http.Error(writer, err.Error(), http.StatusInternalServerError)
		}
	})
}

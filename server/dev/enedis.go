package main

import (
	"bytes"
	"context"
	"net/http"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"

	"voltine/server/dev/enedissimulator"
	"voltine/server/internal/app"
)

const (
	enedisPath        = "/enedis"
	consentReturnPath = enedisPath + "/return"
	// consentReturnPage closes the browser preview's popup, or opens the app on a phone.
	consentReturnPage = `<!doctype html><meta name="viewport" content="width=device-width"><title>Voltine</title>
<p style="margin-top:40vh;text-align:center;font:600 18px system-ui"><a id="app">Return to Voltine</a></p>
<script>
app.href = '` + app.ConsentDeepLink + `' + location.search;
if (window.opener) window.close(); else location.replace(app.href);
</script>`
)

// setUpEnedis serves the simulator on the API's port, which a phone can already reach.
func (e *environment) setUpEnedis() {
	simulator := enedissimulator.New(enedissimulator.Options{
		Clock: e.clock, CallbackURL: "/meter-link/callback", FindMeterRef: e.findPendingMeterRef,
	})
	e.options.Enedis = new(enedissimulator.NewClientConfig(e.apiURL + enedisPath))
	e.options.ConsentReturnURL = consentReturnPath
	restoreConsents := sync.OnceFunc(func() { e.restoreConsents(simulator) })
	e.options.Middleware = append(e.options.Middleware, func(c *gin.Context) {
		switch path := c.Request.URL.Path; {
		case path == consentReturnPath:
			c.Data(http.StatusOK, "text/html; charset=utf-8", []byte(consentReturnPage))
			c.Abort()
		case strings.HasPrefix(path, enedisPath):
			restoreConsents()
			http.StripPrefix(enedisPath, simulator).ServeHTTP(c.Writer, c.Request)
			c.Abort()
		case path == "/meter-link":
			c.Writer = originRewriter{ResponseWriter: c.Writer, loopbackOrigin: e.apiURL, requestOrigin: "http://" + c.Request.Host}
		}
	})
	e.addEnedisControlRoutes(simulator)
}

// originRewriter moves the consent URL of a reply to the host that the app called.
type originRewriter struct {
	gin.ResponseWriter
	loopbackOrigin, requestOrigin string
}

func (w originRewriter) Write(body []byte) (int, error) {
	_, err := w.ResponseWriter.Write(bytes.ReplaceAll(body, []byte(w.loopbackOrigin), []byte(w.requestOrigin)))
	return len(body), err
}

// findPendingMeterRef stands in for the holder's sign-in, after which Enedis knows their meter.
func (e *environment) findPendingMeterRef(ctx context.Context, state string) (meterRef string) {
	row := e.app.Store.Pool.QueryRow(ctx, "SELECT meter_ref FROM meter_links WHERE consent_state = $1", state)
	if row.Scan(&meterRef) != nil {
		return ""
	}
	return meterRef
}

// restoreConsents gives the simulator, which keeps nothing across restarts, the consents of the stored links.
func (e *environment) restoreConsents(simulator *enedissimulator.Simulator) {
	var meterRefs []string
	const query = "SELECT array_agg(meter_ref) FROM meter_links WHERE status IN ('active', 'error')"
	if err := e.app.Store.Pool.QueryRow(context.Background(), query).Scan(&meterRefs); err != nil {
		e.options.Logger.Error("list linked meters", "error", err)
	}
	for _, meterRef := range meterRefs {
		simulator.GrantConsent(meterRef)
	}
}

package meterimport_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/apitest"
	"voltine/server/internal/meterfile"
)

var twoDayFile = buildFile(meterRef, "2026-12-01", "2026-12-03")

func TestImportSummarizesTheFile(t *testing.T) {
	content := bytes.Replace(twoDayFile, []byte(";1000"), []byte(";"), 1)

	response := signUp(t).PostFile("/imports", content).RequireStatus(http.StatusCreated)

	assert.JSONEq(t, `{"firstDate": "2026-12-01", "lastDate": "2026-12-02", "intervalCount": 95, "skippedRowCount": 1,
		"kWhImported": 47.5, "kWhExported": 0, "hasDailyTotalsOnly": false}`, string(response.Body))
}

func TestImportStoresDailyTotals(t *testing.T) {
	user := signUp(t)

	summary := importFile(user, []byte("Date;Valeur (en kWh)\n01/12/2026;10,5\n02/12/2026;2\n"))

	assert.True(t, summary.HasDailyTotalsOnly)
	assert.Equal(t, "12.5", getTotals(user, "2026-12-01", "2026-12-03").KWhImported.String())
}

func TestImportingTwiceChangesNothing(t *testing.T) {
	user := signUp(t)

	importFile(user, twoDayFile)
	importFile(user, twoDayFile)

	assert.Equal(t, "48", getTotals(user, "2026-12-01", "2026-12-03").KWhImported.String())
}

func TestProductionFileIsStoredAsExport(t *testing.T) {
	user := signUp(t)

	importFile(user, bytes.Replace(twoDayFile, []byte("Consommation"), []byte("Production"), 1))

	actual := getTotals(user, "2026-12-01", "2026-12-03")
	assert.Nil(t, actual.KWhImported)
	assert.Equal(t, "48", actual.KWhExported.String())
}

func TestImportedHalfHoursAreDividedAtAnUnalignedWindow(t *testing.T) {
	user := signUp(t)
	saveTariff(user, "02:26-07:50")

	importFile(user, twoDayFile)

	assert.Equal(t, "5.4", getTotals(user, "2026-12-01", "2026-12-02").KWhOffpeak.String())
}

func TestFileWithAnUnreadableLastRowStoresNothing(t *testing.T) {
	user := signUp(t)

	actual := user.PostFile("/imports", []byte(string(twoDayFile)+"2026-12-03T00:30:00+01:00;abc")).RequireError(422)

	assert.Equal(t, "file_invalid_number", actual.Code)
	assert.Equal(t, &map[string]any{"line": 100.0, "value": "abc"}, actual.Details)
	assert.Empty(t, listRanges(user))
}

func TestFileOverTheSizeLimitIsRefused(t *testing.T) {
	response := signUp(t).PostFile("/imports", make([]byte, meterfile.MaxFileBytes+1))

	assert.Equal(t, "file_too_large", response.RequireError(http.StatusRequestEntityTooLarge).Code)
}

func TestBodyWithoutAFileIsMalformed(t *testing.T) {
	response := signUp(t).SendRequest(http.MethodPost, "/imports", "multipart/form-data; boundary=x", []byte("--x--\r\n"))

	assert.Equal(t, "malformed_request", response.RequireError(http.StatusBadRequest).Code)
}

func TestTruncatedUploadIsMalformed(t *testing.T) {
	body := "--x\r\nContent-Disposition: form-data; name=file\r\n\r\n" + string(twoDayFile)

	response := signUp(t).SendRequest(http.MethodPost, "/imports", "multipart/form-data; boundary=x", []byte(body))

	assert.Equal(t, "malformed_request", response.RequireError(http.StatusBadRequest).Code)
}

func TestFileOfAnotherMeterThanTheImportedOneNeedsConfirmation(t *testing.T) {
	user := signUp(t)
	importFile(user, twoDayFile)

	actual := user.PostFile("/imports", buildFile(otherMeterRef, "2026-11-01", "2026-11-02")).RequireError(http.StatusConflict)

	assert.Equal(t, "meter_mismatch", actual.Code)
	assert.Equal(t, &map[string]any{"fileMeterRef": otherMeterRef, "homeMeterRef": meterRef}, actual.Details)
	assert.Len(t, listRanges(user), 1)
}

func TestFileOfAnotherMeterThanTheLinkedOneNeedsConfirmation(t *testing.T) {
	server, simulator := apitest.NewServerWithEnedis(t)
	user := server.SignUpWithHome()
	user.LinkMeter(simulator, otherMeterRef)

	assert.Equal(t, "meter_mismatch", user.PostFile("/imports", twoDayFile).RequireError(http.StatusConflict).Code)
}

func TestConfirmedMeterNeedsNoSecondConfirmation(t *testing.T) {
	user := signUp(t)
	importFile(user, twoDayFile)
	otherFile := buildFile(otherMeterRef, "2026-11-01", "2026-11-02")
	user.PostFile("/imports?confirmMeter=true", otherFile).RequireStatus(http.StatusCreated)

	importFile(user, buildFile(otherMeterRef, "2026-11-02", "2026-11-03"))

	assert.Contains(t, listRanges(user), "2026-11-01 2026-11-02")
}

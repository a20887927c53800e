package meter

import (
	"errors"
	"time"

	"voltine/server/internal/calendar"
	"voltine/server/internal/database"
	"voltine/server/internal/enedis"
	"voltine/server/internal/reading"
)

const (
	// publicationTime is the earliest time in Paris at which Enedis has the previous day.
	publicationTime   = calendar.TimeOfDay(8 * 60)
	syncInterval      = time.Hour
	historyMonthCount = 24

	firstRetryDelay = 5 * time.Minute
	// errorFailureCount consecutive failures show as an error, and dailyRetryFailureCount slow the retries to one a day.
	errorFailureCount      = 3
	dailyRetryFailureCount = 24
	// firstDataDelay is how long a new link may stay without data before that shows as an error.
	firstDataDelay = 3 * 24 * time.Hour
)

// getParisDate returns the date of instant for Enedis, which serves mainland France only.
func getParisDate(instant time.Time) calendar.Date { return calendar.DateOf(instant, calendar.Paris) }

// getRecentDates returns the week that every sync fetches again, because days arrive late and are corrected.
func getRecentDates(now time.Time) calendar.Range {
	today := getParisDate(now)
	return calendar.Range{From: today.AddDays(-enedis.MaxCurveDayCount), To: today}
}

func getNextPublication(now time.Time) time.Time {
	today := getParisDate(now)
	if publication := today.At(publicationTime, calendar.Paris); publication.After(now) {
		return publication
	}
	return (today + 1).At(publicationTime, calendar.Paris)
}

// recordSuccess updates link after a sync that received totals and intervals of imported energy.
func recordSuccess(link *database.MeterLink, now time.Time, totals []reading.DailyTotal, intervals []reading.Interval) {
	recentDates := getRecentDates(now)
	latestDate, hasData := findLatestDate(totals, intervals)
	switch {
	case link.LastSyncAt == nil, hasData && link.LatestDate == nil:
		scheduleHistory(link, now, reading.AllDates.From)
	case hasData && *link.LatestDate+1 < recentDates.From:
		// An outage of more than a week left days that no sync fetched.
		scheduleHistory(link, now, *link.LatestDate+1)
	}

	link.Status, link.ErrorCode, link.FailureCount, link.LastSyncAt = statusActive, nil, 0, &now
	if hasData {
		link.LatestDate, link.HasDailyTotalsOnly = &latestDate, len(intervals) == 0
	}
	nextPublication := getNextPublication(now)
	// The next publication brings the day before it, so the day before that is already due.
	isUpToDate := hasData && latestDate >= getParisDate(nextPublication)-2
	link.NextSyncAt = &nextPublication
	if !hasData && now.Sub(link.RequestedAt) > firstDataDelay {
		link.Status, link.ErrorCode = statusError, new(codeNoMeterData)
	} else if !isUpToDate {
		link.NextSyncAt = new(now.Add(syncInterval))
	}
}

// findLatestDate returns the last day that the curve completes or, without a curve, the last day with a total.
func findLatestDate(totals []reading.DailyTotal, intervals []reading.Interval) (calendar.Date, bool) {
	if len(intervals) > 0 {
		last := intervals[len(intervals)-1]
		return getParisDate(last.Start.Add(last.Duration)) - 1, true
	}
	if len(totals) > 0 {
		return totals[len(totals)-1].Date, true
	}
	return 0, false
}

// scheduleHistory adds the days from firstDate to the recent week, up to historyMonthCount, to those still to fetch.
func scheduleHistory(link *database.MeterLink, now time.Time, firstDate calendar.Date) {
	if link.NextHistoryAt != nil {
		firstDate = min(firstDate, link.HistoryFrom)
	}
	link.HistoryFrom = max(firstDate, getParisDate(now.AddDate(0, -historyMonthCount, 0)))
	link.HistoryTo, link.HasHistoryTotals, link.NextHistoryAt = getRecentDates(now).From, false, &now
}

func recordFailure(link *database.MeterLink, now time.Time, cause error) {
	switch {
	case errors.Is(cause, enedis.ErrQuotaExceeded):
		// The quota, not the link, decides when the next call happens.
		link.NextSyncAt = &now
	case errors.Is(cause, enedis.ErrNotHolder):
		link.Status, link.ErrorCode, link.NextSyncAt = statusError, new(codeNotMeterHolder), new(getNextPublication(now))
	default:
		if scheduleRetry(link, now); link.FailureCount >= errorFailureCount {
			link.Status, link.ErrorCode = statusError, new(codeEnedisUnavailable)
		}
	}
}

func scheduleRetry(link *database.MeterLink, now time.Time) {
	link.FailureCount++
	switch {
	case link.FailureCount == 1:
		link.NextSyncAt = new(now.Add(firstRetryDelay))
	case link.FailureCount < dailyRetryFailureCount:
		link.NextSyncAt = new(now.Add(syncInterval))
	default:
		link.NextSyncAt = new(getNextPublication(now))
	}
}

func recordRevocation(link *database.MeterLink) {
	link.Status, link.ErrorCode, link.NextSyncAt, link.NextHistoryAt = statusRevoked, new(codeConsentRevoked), nil, nil
}

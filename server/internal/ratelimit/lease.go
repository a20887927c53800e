package ratelimit

import "sync"

const (
	maxLeaseSize      = 10
	maxLeasedKeyCount = 20_000
)

// leaseTable holds requests that Redis has already counted and that this replica has not admitted yet.
// It spares most requests their call to Redis, and the replicas together never admit more than Redis counted.
type leaseTable struct {
	mutex          sync.Mutex
	remainingByKey map[string]int
}

// computeLeaseSize returns what limit refills in a second. A slow limit, such as that of sign-in, leases nothing ahead.
func computeLeaseSize(limit Limit) int {
	return max(min(int(float64(limit.Rate)/limit.Period.Seconds()), maxLeaseSize), 1)
}

// takeRequest uses up one leased request of key, if there is one.
func (t *leaseTable) takeRequest(key string) bool {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.remainingByKey[key] == 0 {
		return false
	}
	t.remainingByKey[key]--
	return true
}

func (t *leaseTable) addRequests(key string, requestCount int) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	// Dropping the leases bounds the memory. Each limit refills what was dropped.
	if t.remainingByKey == nil || len(t.remainingByKey) >= maxLeasedKeyCount {
		t.remainingByKey = map[string]int{}
	}
	t.remainingByKey[key] += requestCount
}

package calls

import (
	"errors"
	"fmt"
	"strings"

	"ringside/server/internal/phone"
)

// RegionConfig says which regions an instance with a real trunk may dial.
type RegionConfig struct {
	AllowedRegions []string `env:"ALLOWED_CALL_REGIONS"`
}

// ListAllowedRegions returns the value for Settings.AllowedRegions. It defaults
// to the region of callerID.
func (c RegionConfig) ListAllowedRegions(callerID string) ([]string, error) {
	if len(c.AllowedRegions) == 0 {
		region := phone.GetRegion(callerID)
		if region == "" {
			return nil, errors.New("SIP_CALLER_ID has no known country; set ALLOWED_CALL_REGIONS")
		}
		return []string{region}, nil
	}
	var regions []string
	for _, value := range c.AllowedRegions {
		region := strings.ToUpper(strings.TrimSpace(value))
		if !phone.IsKnownRegion(region) {
			return nil, fmt.Errorf("ALLOWED_CALL_REGIONS holds %q, which is not an ISO 3166-1 country code", region)
		}
		regions = append(regions, region)
	}
	return regions, nil
}

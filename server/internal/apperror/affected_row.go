package apperror

import "gorm.io/gorm"

// RequireAffectedRow returns the error of an UPDATE or DELETE. When it matched no
// row, that is gorm.ErrRecordNotFound, which the API reports as NotFound.
func RequireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return gorm.ErrRecordNotFound
	}
	return result.Error
}

package testserver

import (
	"github.com/stretchr/testify/require"

	"ringside/server/test/testenv"
)

// CountRows returns the number of rows in a table, or in a table with a WHERE clause.
func (s *Server) CountRows(source string, arguments ...any) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.DB.Raw("SELECT count(*) FROM "+source, arguments...).Scan(&rowCount).Error)
	return rowCount
}

// ListObjectPaths returns the path of every object in FakeStore.
func (s *Server) ListObjectPaths() []string {
	s.t.Helper()
	paths, err := s.FakeStore.ListPaths()
	require.NoError(s.t, err)
	return paths
}

// WaitForPurges waits until no call is carried and no storage purge is left.
func (s *Server) WaitForPurges() {
	s.t.Helper()
	testenv.WaitUntil(s.t, "all leases are released and all purges are final", func() bool {
		return s.CountRows("call_leases") == 0 && s.CountRows("storage_purges") == 0
	})
}

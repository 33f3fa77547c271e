// Package faults tests the consistency rules against killed processes, outages
// and provider events in any order. It disturbs only servers that it started.
package faults

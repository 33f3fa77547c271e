package faults

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/simulated"
	"ringside/server/internal/provider/llm"
	"ringside/server/internal/provider/sip"
	"ringside/server/internal/provider/speech"
	"ringside/server/test/testbucket"
	"ringside/server/test/testserver"
	"ringside/server/test/testtrunk"
)

// adapterTimeout ends a hanging request soon, and lets a slow one finish.
const adapterTimeout = 5 * time.Second

// backends are the servers that the production adapters talk to.
type backends struct {
	t                    *testing.T
	trunk                *testtrunk.Trunk
	store, speech, model *httpBackend
}

func startBackends(t *testing.T) *backends {
	t.Helper()
	return &backends{
		t:      t,
		trunk:  testtrunk.Start(t, sip.TransportUDP, nil),
		store:  startHTTPBackend(t, testbucket.NewHandler(t)),
		speech: startHTTPBackend(t, simulated.NewSpeechServer()),
		model:  startHTTPBackend(t, simulated.NewModelServer()),
	}
}

func (b *backends) getHTTPBackend(name string) *httpBackend {
	return map[string]*httpBackend{"store": b.store, "speech": b.speech, "model": b.model}[name]
}

// installAdapters is a testserver.Option that replaces the fakes.
func (b *backends) installAdapters(config *testserver.Config) {
	store := testbucket.NewStore(b.t, b.store.url, adapterTimeout)
	callProvider, err := sip.New(testtrunk.BuildConfig(sip.TransportUDP, b.trunk.Port), sip.DefaultTiming(), store)
	require.NoError(b.t, err)
	b.t.Cleanup(func() { assert.NoError(b.t, callProvider.Shutdown(b.t.Context())) })
	analyst, err := llm.NewAnalyst(llm.Config{
		URL: b.model.url, Model: "simulated", ContextTokens: 4096, MaxOutputTokens: 768, Timeout: adapterTimeout,
	})
	require.NoError(b.t, err)
	transcriber, err := speech.NewTranscriber(speech.Config{URL: b.speech.url, Timeout: adapterTimeout}, store)
	require.NoError(b.t, err)

	config.Analyst, config.CallProvider, config.ObjectStore, config.Transcriber = analyst, callProvider, store, transcriber
}

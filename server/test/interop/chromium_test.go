//go:build interop

package interop

import (
	"cmp"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// chromiumPhone is testdata/phone.html in headless Chromium.
type chromiumPhone struct {
	t      *testing.T
	socket *websocket.Conn
}

// phoneStats describe the selected ICE candidate and the audio received so far.
type phoneStats struct {
	Protocol         string
	UsernameFragment string
	AudioEnergy      float64
}

// startChromium plays microphonePath in a loop as the microphone.
func startChromium(t *testing.T, microphonePath string) *chromiumPhone {
	t.Helper()
	sockets := make(chan *websocket.Conn, 1)
	routes := http.NewServeMux()
	routes.Handle("/", http.FileServer(http.Dir("testdata")))
	routes.HandleFunc("/commands", func(writer http.ResponseWriter, request *http.Request) {
		if socket, err := new(websocket.Upgrader).Upgrade(writer, request, nil); err == nil {
			sockets <- socket
		}
	})
	pageServer := httptest.NewServer(routes)
	t.Cleanup(pageServer.Close)

	startProcess(t, cmp.Or(os.Getenv("CHROMIUM_PATH"), "chromium"),
		"--headless", "--no-sandbox", "--no-first-run", "--disable-gpu", "--disable-dev-shm-usage", "--user-data-dir="+t.TempDir(),
		"--disable-background-networking", "--disable-component-update", "--disable-breakpad", "--disable-extensions",
		"--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
		"--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter", "--allow-loopback-in-peer-connection",
		"--use-fake-ui-for-media-stream", "--use-fake-device-for-media-stream", "--use-file-for-fake-audio-capture="+microphonePath,
		"--autoplay-policy=no-user-gesture-required", "--disable-audio-output", pageServer.URL+"/phone.html")
	waitUntil(t, "Chromium loads the page", func() bool { return len(sockets) > 0 })
	phone := &chromiumPhone{t: t, socket: <-sockets}
	t.Cleanup(func() { _ = phone.socket.Close() })
	return phone
}

func (p *chromiumPhone) sendCommand(name, argument string, result any) error {
	if err := p.socket.WriteJSON(map[string]string{"name": name, "argument": argument}); err != nil {
		return err
	}
	require.NoError(p.t, p.socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	reply := struct {
		Result any
		Error  string
	}{Result: result}
	err := p.socket.ReadJSON(&reply)
	require.Empty(p.t, reply.Error, "command %s", name)
	return err
}

// CreateOffer returns an offer. Each offer after the first restarts ICE.
func (p *chromiumPhone) CreateOffer() (offerSDP string, err error) {
	err = p.sendCommand("createOffer", "", &offerSDP)
	return offerSDP, err
}

func (p *chromiumPhone) AcceptAnswer(answerSDP string) error {
	return p.sendCommand("acceptAnswer", answerSDP, nil)
}

func (p *chromiumPhone) getStats() (stats phoneStats) {
	require.NoError(p.t, p.sendCommand("getStats", "", &stats))
	return stats
}

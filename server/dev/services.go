package main

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"os"
	"time"

	"ringside/server/dev/fake"
	"ringside/server/internal/app"
	"ringside/server/internal/calls"
	"ringside/server/internal/config"
	"ringside/server/internal/media"
	"ringside/server/internal/provider/llm"
	"ringside/server/internal/provider/oidc"
	"ringside/server/internal/provider/s3"
	"ringside/server/internal/provider/sip"
	"ringside/server/internal/provider/smtp"
	"ringside/server/internal/provider/speech"
)

const (
	// The delays keep Processing and its stages visible.
	transcriberDelay = 500 * time.Millisecond
	analystDelay     = 1200 * time.Millisecond

	trunkShutdownTimeout = 10 * time.Second
	issuerPath           = "/v1/dev/issuer"
)

// services holds the providers: the real adapter where its address is set, and
// the fake elsewhere.
type services struct {
	app.Dependencies
	baseURL string
	// fakeMailer and fakeIssuer are nil when the real service is used.
	fakeMailer *fake.Mailer
	fakeIssuer *fake.Issuer
	// allowedRegions is nil without a real trunk.
	allowedRegions    []string
	closeCallProvider func() error
	summary           []string
}

func newServices(address netip.AddrPort, recordingDirectory string) (*services, error) {
	if isSet("SIP_HOST") && !isSet("TRANSCRIBER_URL") {
		return nil, errors.New("SIP_HOST requires TRANSCRIBER_URL: the fake Transcriber cannot transcribe a real call")
	}
	listenIP := address.Addr().Unmap()
	s := &services{baseURL: "http://" + netip.AddrPortFrom(listenIP, address.Port()).String()}
	if listenIP.IsUnspecified() {
		s.baseURL = fmt.Sprintf("http://127.0.0.1:%d", address.Port())
	}
	if err := s.selectObjectStore(recordingDirectory); err != nil {
		return nil, err
	}
	err := errors.Join(s.selectTranscriber(), s.selectAnalyst(), s.selectMailer(), s.selectIdentityVerifier())
	if err != nil {
		return nil, err
	}
	return s, s.selectCallProvider(listenIP)
}

func isSet(variable string) bool {
	return os.Getenv(variable) != ""
}

// recordChoice adds the service to the summary, and reports whether it is real.
func (s *services) recordChoice(name, variable, fakeDescription string) (isReal bool) {
	choice := fmt.Sprintf("fake: %s (set %s for a real one)", fakeDescription, variable)
	if isSet(variable) {
		choice = "real, from " + variable
	}
	s.summary = append(s.summary, fmt.Sprintf("  %-13s%s", name, choice))
	return isSet(variable)
}

func (s *services) printSummary() {
	fmt.Println("Services:")
	for _, line := range s.summary {
		fmt.Println(line)
	}
}

// loadAdapter constructs an adapter from its settings in the environment.
func loadAdapter[Config, Adapter any](newAdapter func(Config) (Adapter, error)) (adapter Adapter, err error) {
	settings, err := config.Load[Config]()
	if err != nil {
		return adapter, err
	}
	return newAdapter(settings)
}

func (s *services) selectObjectStore(directory string) (err error) {
	s.ObjectStore = &fake.ObjectStore{Directory: directory}
	if isReal := s.recordChoice("Recordings", "S3_ENDPOINT", "files in "+directory); isReal {
		s.ObjectStore, err = loadAdapter(s3.New)
	}
	return err
}

func (s *services) selectTranscriber() (err error) {
	if isReal := s.recordChoice("Speech", "TRANSCRIBER_URL", "the script's text"); isReal {
		s.Transcriber, err = loadAdapter(func(settings speech.Config) (*speech.Transcriber, error) {
			return speech.NewTranscriber(settings, s.ObjectStore)
		})
		return err
	}
	transcriber := &fake.Transcriber{Store: s.ObjectStore}
	transcriber.SetDelay(transcriberDelay)
	s.Transcriber = transcriber
	return nil
}

func (s *services) selectAnalyst() (err error) {
	if isReal := s.recordChoice("Model", "ANALYST_URL", "phrase rules"); isReal {
		s.Analyst, err = loadAdapter(llm.NewAnalyst)
		return err
	}
	analyst := &fake.Analyst{}
	analyst.SetDelay(analystDelay)
	s.Analyst = analyst
	return nil
}

func (s *services) selectMailer() (err error) {
	if isReal := s.recordChoice("Mail", "SMTP_HOST", "printed here"); isReal {
		s.Mailer, err = loadAdapter(smtp.NewMailer)
		return err
	}
	s.fakeMailer = &fake.Mailer{Console: os.Stdout}
	s.Mailer = s.fakeMailer
	return nil
}

func (s *services) selectIdentityVerifier() (err error) {
	if isReal := s.recordChoice("Social login", "OIDC_0_ISSUER", "a local issuer"); isReal {
		settings, err := config.Load[oidc.Config]()
		s.IdentityVerifier = oidc.NewVerifier(settings.Providers)
		return err
	}
	if s.fakeIssuer, err = fake.NewIssuer(s.baseURL + issuerPath); err != nil {
		return err
	}
	s.IdentityVerifier = oidc.NewVerifier([]oidc.ProviderConfig{s.fakeIssuer.GetProviderConfig()})
	return nil
}

func (s *services) selectCallProvider(listenIP netip.Addr) error {
	if isReal := s.recordChoice("Calls", "SIP_HOST", "scripted contacts"); isReal {
		return s.connectTrunk()
	}
	engine, err := media.NewEngine(media.Config{ListenIP: listenIP})
	if err != nil {
		return err
	}
	s.CallProvider = &fake.CallProvider{Engine: engine, Store: s.ObjectStore, Timing: fake.DevelopmentCallTiming}
	s.closeCallProvider = engine.Close
	return nil
}

func (s *services) connectTrunk() error {
	settings, err := config.Load[struct {
		Regions calls.RegionConfig
		Trunk   sip.Config
	}]()
	if err != nil {
		return err
	}
	if s.allowedRegions, err = settings.Regions.ListAllowedRegions(settings.Trunk.CallerID); err != nil {
		return err
	}
	trunk, err := sip.New(settings.Trunk, sip.DefaultTiming(), s.ObjectStore)
	s.CallProvider = trunk
	s.closeCallProvider = func() error {
		ctx, cancel := context.WithTimeout(context.Background(), trunkShutdownTimeout)
		defer cancel()
		return trunk.Shutdown(ctx)
	}
	return err
}

package llm

import (
	"embed"
	"fmt"
	"strings"
	"text/template"
	"unicode/utf8"

	"ringside/server/internal/model"
	"ringside/server/internal/plaintext"
)

// maxLineBytes keeps any one line far below the smallest window.
const maxLineBytes = 400

//go:embed prompts/*.tmpl
var promptFiles embed.FS

var templates = template.Must(
	template.New("").Funcs(template.FuncMap{"escape": escapeText}).ParseFS(promptFiles, "prompts/*.tmpl"))

// delimiterReplacer removes what a tag, a line number or a chat template's
// control token is made of.
var delimiterReplacer = strings.NewReplacer("<", "(", ">", ")", "[", "(", "]", ")")

// escapeText makes untrusted text a single line that cannot close its block.
func escapeText(text string) string {
	return delimiterReplacer.Replace(plaintext.CollapseSpace(text))
}

// renderTemplate panics on an error, which only a defect in an embedded file can cause.
func renderTemplate(name string, data any) string {
	var text strings.Builder
	if err := templates.ExecuteTemplate(&text, name, data); err != nil {
		panic(err)
	}
	return strings.TrimSpace(text.String())
}

// splitLine escapes text and cuts it into pieces of at most maxLineBytes,
// between words where it has any.
func splitLine(text string) []string {
	text = escapeText(text)
	var pieces []string
	for len(text) > maxLineBytes {
		end := strings.LastIndexByte(text[:maxLineBytes], ' ')
		if end <= 0 {
			for end = maxLineBytes; end > maxLineBytes-utf8.UTFMax && !utf8.RuneStart(text[end]); {
				end--
			}
		}
		pieces = append(pieces, text[:end])
		text = strings.TrimLeft(text[end:], " ")
	}
	return append(pieces, text)
}

func formatSegmentLine(index int, speaker model.Speaker, escapedText string) string {
	return fmt.Sprintf("[%d] %s: %s", index, strings.ToUpper(string(speaker)), escapedText)
}

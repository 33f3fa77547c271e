package llm

import "ringside/server/internal/model"

// section is one of the parallel requests of an analysis. Each field has a
// template of its name in prompts/analysis_fields.tmpl.
type section struct {
	name   string
	fields []field
}

// listSections divides the analysis into four replies of similar length, so
// that four model slots finish together. Fields that must agree share a section.
func listSections(methodology model.Methodology, isFinal bool) []section {
	index := field{"segmentIndex", indexSchema}
	remarks := newArraySchema(newObjectSchema(index, field{"text", textSchema}), 3)
	objection := newObjectSchema(
		index, field{"type", newEnumSchema(model.ObjectionTypes)}, field{"suggestedResponse", textSchema})
	element := newObjectSchema(index, field{"element", newEnumSchema(methodology.Elements())})
	fact := newObjectSchema(index, field{"kind", newEnumSchema(model.DealFactKinds)}, field{"text", textSchema})

	feedback := []field{{"landed", remarks}, {"refine", remarks}}
	followUp := []field{{"nextSteps", remarks}}
	if isFinal {
		feedback = append(feedback, field{"focus", textSchema})
		followUp = append(followUp, field{"followUpDraft", textSchema})
	}
	return []section{
		{"feedback", feedback},
		{"assessment", []field{
			{"objections", newArraySchema(objection, 6)},
			{"coverage", newArraySchema(element, len(methodology.Elements()))},
			{"questionQuality", scoreSchema},
			{"commitmentLanguage", scoreSchema},
		}},
		{"deal", []field{{"dealFacts", newArraySchema(fact, 8)}, {"summaryBullets", newArraySchema(textSchema, 5)}}},
		{"follow_up", followUp},
	}
}
